import { isSessionBilled } from '@rookscout/core/engine/cloudBilling.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Meter from '../../components/Meter.js';
import Section from '../../components/Section.js';
import Typography from '../../components/Typography.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import { useFormatters } from '../../i18n/formatters.js';
import { useStopRemoteCloudSessionMutation } from '../../store/cloudApi.js';
import { SPACING } from '../../theme/metrics.js';
import { joinDetails } from '../../utils/joinDetails.js';

const NEARLY_SPENT_FRACTION = 0.9;

function MonthCard({ month, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const fraction = month.costCents / month.limitCents;
  return (
    <Card style={styles.monthCard}>
      <View style={styles.monthFigures}>
        <Typography testID="cloud-month-total" variant="figure">
          {formatMoney(month.costCents, currency)}
        </Typography>
        <Typography color="muted">
          {t('cloud.monthLimit', { limit: formatMoney(month.limitCents, currency) })}
        </Typography>
      </View>
      <Meter
        label={t('cloud.thisMonth')}
        fraction={fraction}
        color={fraction >= NEARLY_SPENT_FRACTION ? 'danger' : 'accent'}
      />
    </Card>
  );
}

function SessionRow({ serverSession }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const showError = useShowError();
  const [stopRemoteSession] = useStopRemoteCloudSessionMutation();
  const ownSession = useObservable(useServices().cloudEngine, (state) => state.session);
  const isOwn = serverSession.id === ownSession?.id;
  // After a stop made offline, the server lists the session as running until its heartbeat timeout.
  const session = isOwn && isSessionBilled(serverSession) ? ownSession : serverSession;
  const isOnOtherDevice = isSessionBilled(session) && !isOwn;
  const outcome = session.stopReason
    ? t(`cloud.stopReasons.${session.stopReason}`)
    : t(`cloud.states.${session.state}`);
  return (
    <ListRow
      label={formatDateTime(session.startedAt)}
      detail={joinDetails(t('cloud.minutes', { minutes: session.billedMinutes }), outcome)}
      trailing={
        <Typography variant="row">{formatMoney(session.costCents, session.currency)}</Typography>
      }
      action={
        isOnOtherDevice && (
          <IconButton
            icon="stop-circle-outline"
            color="danger"
            label={t('cloud.stop')}
            onPress={() => stopRemoteSession(session.id).unwrap().catch(showError)}
          />
        )
      }
    />
  );
}

/** The month's total and the recent sessions. */
export default function CloudUsage({ status }) {
  const { t } = useTranslation();
  const { month, currency, sessions } = status;
  return (
    <View style={styles.sections}>
      <Section title={t('cloud.thisMonth')}>
        <MonthCard month={month} currency={currency} />
      </Section>
      <Section title={t('cloud.sessions')}>
        <Card isFlush={sessions.length > 0}>
          {sessions.length === 0 && <Typography color="muted">{t('cloud.noSessions')}</Typography>}
          {sessions.map((session) => (
            <SessionRow key={session.id} serverSession={session} />
          ))}
        </Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.section, paddingTop: SPACING.small },
  monthCard: { gap: SPACING.small },
  monthFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
