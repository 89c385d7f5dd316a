import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSnackbar } from '../../components/Snackbar.js';
import { useObservable } from '../../hooks/useObservable.js';
import { useServices } from '../../hooks/useServices.js';
import { selectIsForeground } from '../../store/deviceSlice.js';
import { joinDetails } from '../../utils/joinDetails.js';

/** Says once, on whichever screen is open, that a cloud session has ended and why. */
export default function CloudSessionAnnouncer() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isForeground = useSelector(selectIsForeground);
  const session = useObservable(useServices().cloudEngine, (state) => state.session);
  const announcedSessionId = useRef(null);

  useEffect(() => {
    if (!isForeground || !session?.stopReason || session.id === announcedSessionId.current) return;
    announcedSessionId.current = session.id;
    showSnackbar({
      message: joinDetails(t('cloud.title'), t(`cloud.stopReasons.${session.stopReason}`)),
      tone: session.stopReason === 'user' ? 'accent' : 'danger',
    });
  }, [isForeground, session, showSnackbar, t]);

  return null;
}
