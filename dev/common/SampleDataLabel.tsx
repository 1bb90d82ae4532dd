import { StyleSheet, Text, View } from 'react-native';

const LENGTH_PT = 72;
const THICKNESS_PT = 12;

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '30%',
    left: (THICKNESS_PT - LENGTH_PT) / 2,
    width: LENGTH_PT,
    height: THICKNESS_PT,
    borderBottomLeftRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#667085',
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
  text: { color: '#FFFFFF', fontSize: 9, lineHeight: THICKNESS_PT, textAlign: 'center' },
});

/** A tab on the left edge. It is thinner than the screen padding, so it covers no control. */
export function SampleDataLabel() {
  return (
    <View style={styles.tab}>
      <Text allowFontScaling={false} style={styles.text}>
        Sample data
      </Text>
    </View>
  );
}
