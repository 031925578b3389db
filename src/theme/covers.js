import { useContext } from 'react';
import { ColorScheme } from './scheme.js';

const inks = (sky, soft, mid, deep, glow) => ({ sky, soft, mid, deep, glow });

const COVER_INKS = {
  light: {
    depression: inks('#FFF1DC', '#FFE2B8', '#5DBCD2', '#27798D', '#F6AE5B'),
    anxiety: inks('#DDF3F8', '#BCE6F0', '#86CFE0', '#27798D', '#FFD9A8'),
    stress: inks('#E5F3E6', '#CBE7D0', '#83B99A', '#3F7D69', '#F6C88A'),
    relationships: inks('#FDE9E3', '#FAD5C9', '#E8937A', '#27798D', '#FFF6EC'),
    'self-esteem': inks('#ECEAFB', '#DAD5F6', '#9C92DD', '#5B4FA3', '#F6BC72'),
  },
  dark: {
    depression: inks('#3A3026', '#55432C', '#3F93A8', '#1F6373', '#F0B36C'),
    anxiety: inks('#123640', '#194A58', '#27798D', '#5DBCD2', '#FFD9A8'),
    stress: inks('#1A3329', '#244638', '#4E8A70', '#8FC4A5', '#E9C08A'),
    relationships: inks('#3B2926', '#533730', '#DE9480', '#4FA6BB', '#6B4A3F'),
    'self-esteem': inks('#2A2748', '#393463', '#7D73C4', '#B5ADEE', '#F0BC7A'),
  },
};

export const useCoverInks = topic => COVER_INKS[useContext(ColorScheme)][topic];
