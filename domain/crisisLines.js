// Each number's sources are in docs/crisis-sources.md. Numbers are text: "000" and "*4141" are dialled
// as written.
export const CRISIS_LINES = {
  US: {
    emergency: '911',
    lines: [{ name: '988 Suicide & Crisis Lifeline', phone: '988', sms: '988', alwaysOpen: true }],
  },
  CA: {
    emergency: '911',
    lines: [{ name: '9-8-8 Suicide Crisis Helpline', phone: '988', sms: '988', alwaysOpen: true }],
  },
  GB: {
    emergency: '999',
    lines: [
      { name: 'Samaritans', phone: '116 123', alwaysOpen: true },
      { name: 'Shout', sms: '85258', alwaysOpen: true },
    ],
  },
  IE: {
    emergency: '112',
    lines: [
      { name: 'Samaritans', phone: '116 123', alwaysOpen: true },
      { name: 'Pieta', phone: '1800 247 247', sms: '51444', smsBody: 'HELP', alwaysOpen: true },
    ],
  },
  AU: {
    emergency: '000',
    lines: [{ name: 'Lifeline', phone: '13 11 14', sms: '0477 13 11 14', alwaysOpen: true }],
  },
  NZ: {
    emergency: '111',
    lines: [{ name: 'Need to talk? 1737', phone: '1737', sms: '1737', alwaysOpen: true }],
  },
  BR: {
    emergency: '192',
    lines: [{ name: 'CVV (Centro de Valorização da Vida)', phone: '188', alwaysOpen: true }],
  },
  PT: {
    emergency: '112',
    lines: [{ name: 'Linha Nacional de Prevenção do Suicídio', phone: '1411', alwaysOpen: true }],
  },
  ES: {
    emergency: '112',
    lines: [
      { name: 'Línea 024 de atención a la conducta suicida', phone: '024', alwaysOpen: true },
    ],
  },
  MX: {
    emergency: '911',
    lines: [{ name: 'Línea de la Vida', phone: '800 911 2000', alwaysOpen: true }],
  },
  AR: {
    emergency: '911',
    lines: [
      { name: 'Línea Nacional de Salud Mental', phone: '0800 999 0091', alwaysOpen: true },
      { name: 'Centro de Asistencia al Suicida', phone: '011 5275 1135', alwaysOpen: false },
    ],
  },
  CL: {
    emergency: '131',
    lines: [{ name: 'Línea de Prevención del Suicidio', phone: '*4141', alwaysOpen: true }],
  },
  CO: {
    emergency: '123',
    lines: [{ name: 'Línea 106', phone: '106', alwaysOpen: true }],
  },
  DE: {
    emergency: '112',
    lines: [{ name: 'TelefonSeelsorge', phone: '0800 111 0 111', alwaysOpen: true }],
  },
  FR: {
    emergency: '15',
    lines: [{ name: 'Numéro national de prévention du suicide', phone: '3114', alwaysOpen: true }],
  },
  IN: {
    emergency: '112',
    lines: [{ name: 'Tele MANAS', phone: '14416', alwaysOpen: true }],
  },
  ZA: {
    emergency: '112',
    lines: [{ name: 'SADAG Suicide Crisis Helpline', phone: '0800 567 567', alwaysOpen: true }],
  },
};

export const HELPLINE_DIRECTORY = 'https://findahelpline.com';
