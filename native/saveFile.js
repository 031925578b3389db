import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Share from 'react-native-share';

export const saveFile = async ({ name, type, bytes }) => {
  await Share.open({
    url: `data:${type};base64,${Buffer.from(bytes).toString('base64')}`,
    type,
    // Android adds the extension itself.
    filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
    useInternalStorage: true,
    failOnCancel: false,
  });
};
