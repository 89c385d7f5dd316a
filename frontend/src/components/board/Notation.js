import Typography from '../Typography.js';
import { useNotationFormatter } from './useNotationFormatter.js';

/** Shows `text` that holds SAN, such as "23...Qxb2". Other props go to Typography. */
export default function Notation({ text, ...typographyProps }) {
  const formatNotation = useNotationFormatter();
  return (
    <Typography isLtr {...typographyProps}>
      {formatNotation(text)}
    </Typography>
  );
}
