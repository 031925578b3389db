const HOUR = 3_600_000;
const POLL_EVERY = 2000;
const MAIL_SHOWN = 30;

const byId = id => document.getElementById(id);
const element = (tag, properties, ...children) => {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
};

const call = async (method, path, body) => {
  const answer = await fetch(path, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!answer.ok) throw new Error((await answer.json()).error.message);
  return answer.json();
};

addEventListener('unhandledrejection', ({ reason }) => {
  Object.assign(byId('failure'), { textContent: reason.message, hidden: false });
});

const { logins, password } = await call('GET', 'logins');
const linkAs = (role, label, page = '/app/') =>
  element(
    'a',
    { className: 'button', target: '_blank', href: `${page}?as=${logins[role]}` },
    label,
  );

byId('password').textContent = password;
byId('logins').append(...Object.keys(logins).map(role => linkAs(role, `As the ${role}`)));

byId('start-session').onclick = async () => {
  const { id } = await call('POST', 'session-now');
  const roomAt = host => `http://${host}:${location.port}/app/room/${id}`;
  byId('call').replaceChildren(
    linkAs('client', 'Join as the client', roomAt('localhost')),
    linkAs('psychologist', 'Join as the psychologist', roomAt('127.0.0.1')),
  );
};

const showClock = ({ now }) => {
  byId('now').textContent = new Date(now).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
};
const setClock = async now => showClock(await call('PUT', 'clock', { now, running: true }));

for (const button of document.querySelectorAll('[data-hours]')) {
  button.onclick = async () => {
    const { now } = await call('GET', 'clock');
    await setClock(new Date(Date.parse(now) + button.dataset.hours * HOUR));
  };
}
byId('real-time').onclick = () => setClock(null);
byId('set-clock').onsubmit = event => {
  event.preventDefault();
  return setClock(new Date(event.target.elements.now.value));
};

let mailCount = 0;
const showMail = ({ items }) => {
  if (items.length === mailCount) return;
  mailCount = items.length;
  byId('mail').replaceChildren(
    ...items
      .slice(0, MAIL_SHOWN)
      .map(({ to, subject, text }, index) =>
        element(
          'details',
          { open: index === 0 },
          element('summary', {}, `${subject} · ${to}`),
          element('pre', {}, text),
        ),
      ),
  );
};

const poll = () =>
  Promise.all([call('GET', 'clock').then(showClock), call('GET', 'mail').then(showMail)]);
setInterval(poll, POLL_EVERY);
await poll();
