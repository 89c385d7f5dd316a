import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip.js';
import ChipRow from '../../components/ChipRow.js';
import Icon from '../../components/Icon.js';
import Typography from '../../components/Typography.js';

/** `path` lists the folders from the top level down to the current one. */
export default function Breadcrumbs({ path, onSelectFolder }) {
  const { t } = useTranslation();
  const ancestors = [{ id: null, name: t('files.allFiles') }, ...path.slice(0, -1)];
  return (
    <ChipRow>
      {ancestors.map(({ id, name }) => (
        <Fragment key={id}>
          <Chip label={name} onPress={() => onSelectFolder(id)} />
          <Icon name="chevron-right" size={16} color="muted" isDirectional />
        </Fragment>
      ))}
      <Typography variant="detail" weight={600}>
        {path.at(-1).name}
      </Typography>
    </ChipRow>
  );
}
