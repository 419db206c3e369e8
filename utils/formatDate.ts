// One formatter: constructing Intl objects is slow on Hermes.
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

/** Formats an ISO timestamp as `9 Jan 2027` in the device's time zone. */
export function formatDate(timestamp: string): string {
  return DATE_FORMAT.format(new Date(timestamp));
}
