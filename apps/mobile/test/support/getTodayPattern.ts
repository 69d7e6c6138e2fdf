const fileStartDate = new Date();

/** Matches today's date in the fake device's locale, on either side of a midnight during the run. */
export function getTodayPattern() {
  const dates = [fileStartDate, new Date()].map((date) => date.toLocaleDateString('en-GB'));
  return new RegExp(`^(${dates.join('|')})$`);
}
