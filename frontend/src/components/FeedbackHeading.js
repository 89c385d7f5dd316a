import EmblemHeading from './EmblemHeading.js';
import { useAnnouncement } from './ScreenReaderContext.js';

/** An EmblemHeading that a screen reader announces whenever its text changes. */
export default function FeedbackHeading(headingProps) {
  useAnnouncement(`${headingProps.title}. ${headingProps.message}`);
  return <EmblemHeading {...headingProps} />;
}
