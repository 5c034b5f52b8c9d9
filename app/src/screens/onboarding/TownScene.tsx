import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, Path} from 'react-native-svg';
import {Icon} from '../../components/Icon';
import {colors} from '../../theme';

/** A walker before hills and houses, inside a nearly closed goal ring. */
export function TownScene() {
  const size = Math.round(useWindowDimensions().height / 4);
  return (
    <View
      aria-hidden
      style={[styles.scene, {width: size, height: size, paddingTop: size / 3}]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 200 200"
        style={StyleSheet.absoluteFill}>
        <Defs>
          <ClipPath id="inside">
            <Circle cx={100} cy={100} r={84} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#inside)">
          <Circle cx={100} cy={100} r={84} fill={colors.row} />
          <Circle cx={142} cy={56} r={14} fill={colors.orange} />
          <Path
            d="M0 130 50 70h14l50 56 36-30 50 40v64H0z"
            fill={colors.grid[0]}
          />
          <Path d="m50 70-13 16 12-4 8 7 8-7 13 4-14-16z" fill={colors.card} />
          <Path
            d="M30 150v-24l14-12 14 12v24zM140 150v-26l15-13 15 13v26z"
            fill={colors.grid[2]}
          />
          <Path d="M40 128h8v8h-8zM151 126h8v8h-8z" fill={colors.card} />
          <Path d="M0 152q100-22 200 0v48H0z" fill={colors.card} />
        </G>
        <Circle
          cx={100}
          cy={100}
          r={93}
          fill="none"
          stroke={colors.line}
          strokeWidth={12}
        />
        <Path
          d="M100 7A93 93 0 1 1 19.5 53.5"
          fill="none"
          stroke={colors.navy}
          strokeWidth={12}
          strokeLinecap="round"
        />
      </Svg>
      <View>
        <Icon name="walk" size={size / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignSelf: 'center',
    alignItems: 'center',
  },
});
