import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { radius, themedStyles, useColors } from '../../theme/index.js';

const SUN = { cx: 180, cy: 250 };
const HALOS = [70, 100, 135, 175];

const FAR_HILLS = 'M0 262Q55 222 118 256T245 262T360 238V360H0Z';
const NEAR_HILLS = 'M0 282Q70 262 150 290T360 276V360H0Z';
const GROUND = 'M0 340Q180 276 360 340V360H0Z';
const SHOULDERS = 'M147 314q-1-40 17-40t16 40zM181 314q-2-36 15-36t17 36z';
const BIRDS = 'M262 198q6-6 12 0q6-6 12 0M288 214q4-4 9 0q4-4 9 0M72 204q5-5 10 0q5-5 10 0';
const SPRIG =
  'M-1 0v-36h2v36zM0-34q-8-10 0-20q8 10 0 20M0-22q12 0 16-14q-14 0-16 14M0-12q-13 0-17-15q15 0 17 15';

/** Two people side by side, watching the sun come up. A low frame crops the sky. */
const Daybreak = ({ style }) => {
  const { accent, brand, brandSun, deep, stageCard } = useColors();
  return (
    <View aria-hidden style={[useStyles().frame, style]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 360 350"
        preserveAspectRatio="xMidYMax slice"
      >
        {HALOS.map(size => (
          <Circle key={size} {...SUN} r={size} fill={brandSun} opacity={20 / size} />
        ))}
        <Circle {...SUN} r={46} fill={brandSun} />
        <Path d={BIRDS} fill="none" stroke={deep} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={FAR_HILLS} fill={accent} />
        <Path d={NEAR_HILLS} fill={brand} opacity={0.45} />
        <G fill={stageCard}>
          <Circle cx={165} cy={263} r={9} />
          <Circle cx={194} cy={267} r={8.5} />
          <Path d={SHOULDERS} />
        </G>
        <G fill={brand}>
          <Path d={GROUND} />
          <Path d={SPRIG} transform="translate(44 330)" />
          <Path d={SPRIG} transform="translate(306 326) scale(-0.75 0.75)" />
        </G>
      </Svg>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radius.xxl, backgroundColor: colors.tint },
}));

export default Daybreak;
