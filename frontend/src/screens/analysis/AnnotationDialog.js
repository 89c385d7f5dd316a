import { getNode } from '@rookscout/core/chess/game.js';
import { annotateNode, toggleNag } from '@rookscout/core/chess/gameEdits.js';
import { findNagDefinition, NAGS } from '@rookscout/core/chess/nags.js';
import {
  escapeFlagLabel,
  flagComment,
  splitFlaggedComment,
} from '@rookscout/core/chess/pgnComment.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import DirectionView from '../../components/DirectionView.js';
import NagSymbol from '../../components/moveTree/NagSymbol.js';
import Section from '../../components/Section.js';
import TextField from '../../components/TextField.js';
import Touchable from '../../components/Touchable.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics.js';
import { useMoveTitle } from './useMoveTitle.js';

const NAG_GROUPS = ['move', 'position', 'observation'];

const NagGroup = memo(function NagGroup({ group, nags, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const definitions = NAGS.filter((definition) => definition.group === group);
  const selected = nags.map(findNagDefinition).filter((definition) => definition?.group === group);
  const rowWidth = Math.min(useWindowDimensions().width, MAX_FORM_WIDTH) - 2 * SPACING.gutter;
  const rowCount = Math.ceil((definitions.length * MIN_TOUCH_SIZE) / rowWidth);
  const widthStyle = { width: Math.floor(rowWidth / Math.ceil(definitions.length / rowCount)) };
  return (
    <Section
      title={t(`analysis.nagGroups.${group}`)}
      detail={selected.map(({ name }) => t(`nags.${name}`)).join(', ')}
    >
      <DirectionView style={styles.symbols}>
        {definitions.map((definition) => {
          const isSelected = selected.includes(definition);
          return (
            <Touchable
              key={definition.nag}
              role="checkbox"
              aria-label={t(`nags.${definition.name}`)}
              aria-checked={isSelected}
              onPress={() => onToggle(definition.nag)}
              style={[styles.symbol, widthStyle, isSelected && styles.selected]}
            >
              <NagSymbol
                nag={definition.nag}
                variant="heading"
                color={isSelected ? 'onAccent' : 'text'}
              />
            </Touchable>
          );
        })}
      </DirectionView>
    </Section>
  );
});

/** Edits the comments and symbols of a move. Each change is applied at once, as one step of undo. */
export default function AnnotationDialog({ game, nodeId, controls, onClose }) {
  const { t } = useTranslation();
  const node = getNode(game, nodeId);
  const title = useMoveTitle(node);
  const [initialNode] = useState(node);
  const { text: initialComment, unreadMoves } = splitFlaggedComment(initialNode.comment);

  const updateGame = (update) => controls.updateGame(update, { isAmendment: node !== initialNode });
  const annotate = (fields) => updateGame((current) => annotateNode(current, nodeId, fields));
  const handleToggleNag = useLatestCallback((nag) =>
    updateGame((current) => toggleNag(current, nodeId, nag)),
  );

  function handleChangeComment(text) {
    const comment = escapeFlagLabel(text.trim());
    annotate({ comment: unreadMoves === null ? comment : flagComment(comment, unreadMoves) });
  }

  return (
    <Dialog
      title={title}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {Boolean(initialNode.commentBefore) && (
        <TextField
          label={t('analysis.commentBefore')}
          multiline
          defaultValue={initialNode.commentBefore}
          onChangeText={(text) => annotate({ commentBefore: escapeFlagLabel(text.trim()) })}
        />
      )}
      <TextField
        label={t('analysis.comment')}
        multiline
        defaultValue={initialComment}
        onChangeText={handleChangeComment}
      />
      {node.parentId !== null &&
        NAG_GROUPS.map((group) => (
          <NagGroup key={group} group={group} nags={node.nags} onToggle={handleToggleNag} />
        ))}
    </Dialog>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    symbols: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADII.input,
      backgroundColor: colors.fill,
    },
    symbol: {
      minHeight: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.input,
    },
    selected: { backgroundColor: colors.accent },
  });
