/** For sweeps: works through the items in turn, so that one that fails holds up no other. */
export const eachApart = async ({ log }, items, work) => {
  for (const item of items) {
    await work(item).catch(err => log.error({ err }, 'sweep failed'));
  }
};
