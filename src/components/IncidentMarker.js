import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../theme';
import {joinDetails} from '../utils/joinDetails';
import {MapMarker} from './MapMarker';

const TRIANGLE_PATH = 'M19 2 36 32H2Z';
const EXCLAMATION_PATH = 'M19 14V21M19 26.5V26.6';

/** A warning sign, which hangs under the pin of a linked report. Other props go to MapMarker. */
export function IncidentMarker({incident, ...markerProps}) {
  const {t} = useTranslation();
  const isLinked = Boolean(incident.reportId);

  return (
    <MapMarker
      position={incident}
      label={joinDetails(
        t('map.incident'),
        t(`map.incidentKinds.${incident.kind}`),
      )}
      zIndex={isLinked ? 2 : 4}
      {...markerProps}>
      <View style={isLinked && styles.linked}>
        <Svg width={38} height={34}>
          <Path
            d={TRIANGLE_PATH}
            fill={colors.warning}
            stroke={colors.overlay}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path
            d={EXCLAMATION_PATH}
            stroke={colors.onPrimary}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  linked: {paddingTop: 34},
});
