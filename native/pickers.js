import { errorCodes, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

const APPLE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'video/mp4': 'public.mpeg-4',
  'video/webm': 'org.webmproject.webm',
};

const pickedFile = ({ uri, name, type, size }) => {
  // An Android file provider may name no type, and an upload without one is never sent.
  const part = { uri, name, type: type ?? 'application/octet-stream' };
  return { ...part, size, part };
};

const photo = async () => {
  // "compatible" and a quality below 1 make iOS hand over JPEG in place of HEIC.
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    assetRepresentationMode: 'compatible',
    quality: 0.9,
    maxWidth: 1600,
    maxHeight: 1600,
  });
  if (didCancel) return null;
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  const [{ uri, fileName, type, fileSize }] = assets;
  // iOS calls a JPEG "image/jpg", which is no media type.
  return pickedFile({ uri, name: fileName, type: type?.replace('/jpg', '/jpeg'), size: fileSize });
};

const document = async mediaTypes => {
  try {
    const type =
      Platform.OS === 'ios' ? mediaTypes.map(mediaType => APPLE_TYPES[mediaType]) : mediaTypes;
    const [file] = await pick({ type });
    return pickedFile(file);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
};

export const pickers = { photo, document };
