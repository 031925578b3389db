const pickFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        type: file.type,
        size: file.size,
        uri: URL.createObjectURL(file),
        part: file,
      });
    });
    input.click();
  });

export const pickers = {
  photo: () => pickFile('image/jpeg,image/png,image/webp'),
  document: mediaTypes => pickFile(mediaTypes.join()),
};
