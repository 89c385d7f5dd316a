import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../components/Badge.js';
import ListRow from '../../components/ListRow.js';
import Typography from '../../components/Typography.js';
import { selectUser } from '../../store/sessionSlice.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { TextScaleProvider } from '../../theme/TextScaleContext.js';

const AVATAR_SIZE = 48;
// Lets a long address wrap before its domain.
const ZERO_WIDTH_SPACE = '\u200b';

/** The signed-in user's initial, address and tier. */
export default function AccountRow(listRowProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { email, tier } = useSelector(selectUser);
  return (
    <TextScaleProvider isDense>
      <ListRow
        leading={
          <View aria-hidden style={styles.avatar}>
            <Typography variant="heading" color="onAccent">
              {email[0].toUpperCase()}
            </Typography>
          </View>
        }
        label={email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        trailing={tier === 'subscriber' && <Badge label={t('subscription.pro')} />}
        {...listRowProps}
      />
    </TextScaleProvider>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      marginVertical: SPACING.tight,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
  });
