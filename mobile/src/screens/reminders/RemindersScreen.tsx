import type { Reminder } from '@afterglow/core/reminders/contract';
import { fireTimeOf, isPending, soonestFirst } from '@afterglow/core/reminders/rules';
import { SECOND } from '@afterglow/core/time';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useAutoSwitches } from '../../api/reminders';
import { Button } from '../../components/Button';
import { EmptyState, LoadFailure } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { Column, Row } from '../../components/layout';
import { SectionLabel } from '../../components/ListGroup';
import { OpenTabButton } from '../../components/OpenTabButton';
import { PageScroll, Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { useNow } from '../../hooks/useNow';
import { requireHousehold } from '../../session/requireSignIn';
import { useAlerts } from '../../store/alerts';
import { space } from '../../theme';
import { AccessNotice } from './AccessNotice';
import { ReminderCard } from './ReminderCard';

const REFRESH_MS = 5 * SECOND;

function Section({ label, reminders, now }: { label: string; reminders: Reminder[]; now: number }) {
  if (reminders.length === 0) return null;
  return (
    <Column>
      <SectionLabel>{label}</SectionLabel>
      <Column role="list" aria-label={label}>
        {reminders.map((reminder) => (
          <ReminderCard key={reminder.id} reminder={reminder} now={now} />
        ))}
      </Column>
    </Column>
  );
}

export function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const now = useNow(REFRESH_MS);
  const alerts = useAlerts();
  const switches = useAutoSwitches(REFRESH_MS);

  const all = [...alerts, ...(switches.data ?? [])].sort(soonestFirst);
  // A dropped one stays where the viewer expects it, with its reason, until its time has passed.
  const isAhead = (reminder: Reminder) =>
    isPending(reminder) || (reminder.state !== 'fired' && fireTimeOf(reminder) > now);

  return (
    <Screen>
      <TopBar title={t('title')} />
      <PageScroll>
        {alerts.some(isPending) && <AccessNotice />}
        {!switches.isEnabled && (
          <InlineNotice tone="info" message={t('signInForSwitches')}>
            <Row style={{ marginTop: space.xs }}>
              <Button
                compact
                look="secondary"
                label={t('common:signIn')}
                onPress={requireHousehold}
              />
            </Row>
          </InlineNotice>
        )}
        {switches.isError && <LoadFailure query={switches} />}
        <Section label={t('coming')} reminders={all.filter(isAhead)} now={now} />
        <Section
          label={t('earlier')}
          reminders={all.filter((one) => !isAhead(one)).reverse()}
          now={now}
        />
        {switches.isLoading && <SkeletonRows count={3} height={92} />}
        {all.length === 0 && !switches.isLoading && !switches.isError && (
          <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')}>
            <OpenTabButton tab="Guide" />
          </EmptyState>
        )}
      </PageScroll>
    </Screen>
  );
}
