import ListRow from './ListRow.js';
import Toggle from './Toggle.js';

export default function ToggleRow({ icon, label, detail, ...toggleProps }) {
  return (
    <ListRow
      icon={icon}
      label={label}
      detail={detail}
      trailing={<Toggle label={label} {...toggleProps} />}
    />
  );
}
