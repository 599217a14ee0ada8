import Toggle from '../../components/inputs/Toggle';
import ListRow from '../../components/layout/ListRow';

export default function ToggleRow({icon, title, subtitle, ...toggleProps}) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      endElement={<Toggle label={title} {...toggleProps} />}
    />
  );
}
