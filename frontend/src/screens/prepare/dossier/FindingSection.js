import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Section from '../../../components/Section.js';
import Typography from '../../../components/Typography.js';
import { useStyles } from '../../../theme/AppearanceContext.js';
import { SPACING } from '../../../theme/metrics.js';
import FindingLine from './FindingLine.js';

const COLLAPSED_ROW_COUNT = 3;

/** A titled list of findings, or nothing if there are none. */
export default function FindingSection({ title, findings, note, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  if (findings.length === 0) return null;

  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={title}>
      <Card isFlush role="group" aria-label={title}>
        {shownFindings.map(({ ucis, treeUcis, moves, sentence, evidence }, index) => (
          <Pressable
            key={ucis.join()}
            role="button"
            onPress={() => onOpen(treeUcis)}
            style={({ pressed }) => [
              styles.row,
              index > 0 && styles.divided,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.texts}>
              <Typography weight={600}>{sentence}</Typography>
              <FindingLine moves={moves} />
              <Typography variant="detail" color="muted">
                {evidence}
              </Typography>
            </View>
            <Icon name="chevron-right" size={20} color="muted" isDirectional />
          </Pressable>
        ))}
        {shownFindings.length < findings.length && (
          <View style={styles.divided}>
            <Button
              variant="text"
              label={t('profile.showMore')}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </Card>
      {Boolean(note) && (
        <Typography variant="detail" color="muted">
          {note}
        </Typography>
      )}
    </Section>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.gap,
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.recess },
    pressed: { backgroundColor: colors.fill },
    texts: { flex: 1, gap: SPACING.tight },
  });
