/** The names and values in the app's storage, as a thief of the device would find them. */
export const rawStorage = page =>
  page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('alento'));
    const [name] = database.objectStoreNames;
    const store = database.transaction(name).objectStore(name);
    return (await Promise.all([done(store.getAllKeys()), done(store.getAll())])).join();
  });

/** Resolves once the app's storage holds each of the names. */
export const keptOnDevice = async (page, names) => {
  for (let stored = ''; !names.every(name => stored.includes(name));)
    stored = await rawStorage(page);
};
