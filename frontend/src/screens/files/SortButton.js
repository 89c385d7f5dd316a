import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionMenu from '../../components/ActionMenu.js';
import IconButton from '../../components/IconButton.js';

/** Picks one of `sorts`, each translated at `files.sorts.<name>`. */
export default function SortButton({ sorts, value, onChange }) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = sorts.map((sort) => ({
    label: t(`files.sorts.${sort}`),
    isSelected: sort === value,
    onPress: () => onChange(sort),
  }));
  return (
    <>
      <IconButton
        icon="sort"
        label={t('files.sort')}
        isActive={value !== sorts[0]}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title={t('files.sort')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
