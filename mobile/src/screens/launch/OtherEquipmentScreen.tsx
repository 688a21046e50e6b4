import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Panel, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';
import { ObstaclePage } from './ObstaclePage';
import { Remote } from './Remote';

const REMOTES = [
  { equipment: 'silver-button', tone: 'brand', borderColor: colors.ember },
  { equipment: 'printed-logo', tone: 'neutral', borderColor: colors.outline },
] as const;

export function OtherEquipmentScreen() {
  const { t } = useTranslation('account');
  const remoteHeight = Math.max(150, useWindowDimensions().height * 0.3);
  return (
    <ObstaclePage>
      <Column gap={space.lg} style={styles.stage}>
        <Column>
          <Text role="heading" variant="display" centered>
            {t('equipment.title')}
          </Text>
          <Text color={colors.dim} centered>
            {t('equipment.message')}
          </Text>
        </Column>
        <Row gap={space.md} style={styles.pair}>
          {REMOTES.map(({ equipment, tone, borderColor }) => (
            <Panel key={equipment} grow gap={space.md} style={[styles.card, { borderColor }]}>
              <Badge tone={tone} label={t(`equipment.${equipment}.app`)} />
              <Remote equipment={equipment} height={remoteHeight} />
              <Text variant="detail" color={colors.soft} centered>
                {t(`equipment.${equipment}.look`)}
              </Text>
            </Panel>
          ))}
        </Row>
      </Column>
    </ObstaclePage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
  pair: { alignItems: 'stretch' },
  card: { alignItems: 'center', paddingHorizontal: space.sm },
});
