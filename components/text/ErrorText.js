import {useAnnouncement} from '../useAnnouncement';
import {Caption} from './Text';

/** An error that screen readers speak when it appears. `children` is a string. */
export default function ErrorText({children, ...textProps}) {
  useAnnouncement(children);

  return (
    <Caption role="alert" color="error" {...textProps}>
      {children}
    </Caption>
  );
}
