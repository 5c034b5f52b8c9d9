import {useConfig} from '../api/queries';
import {formatTime} from '../locales/format';

/** An instant on the municipality's clock, whatever the browser's zone. */
export function TownTime({at}: {at: string}) {
  return <time dateTime={at}>{formatTime(at, useConfig().timeZone)}</time>;
}
