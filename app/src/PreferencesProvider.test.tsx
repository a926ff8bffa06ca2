import { MINUTE_MS } from '@reefcall/core/time/durations';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { formatViewerTime } from './format/viewerTime';
import { useFormatters } from './hooks/useFormatters';
import { PreferencesProvider } from './PreferencesProvider';

jest.mock('./services/appServices', () => ({ useServices: () => ({ setNativeColorScheme: jest.fn() }) }));

const FRIDAY_NOON = Date.parse('2027-03-12T12:00Z');
const FRIDAY_EVENING = Date.parse('2027-03-12T20:00Z');

function setDeviceTimeZone(timeZone) {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ timeZone });
}

/** Starts in UTC, and returns to the foreground in `timeZone`. */
function getFormattersAfterResume(timeZone) {
  const { result } = renderHook(useFormatters, { wrapper: PreferencesProvider });
  act(() => focusManager.setFocused(false));
  setDeviceTimeZone(timeZone);
  act(() => focusManager.setFocused(true));
  return result.current;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => jest.mocked(Intl.DateTimeFormat.prototype.resolvedOptions).mockRestore());

describe("after the phone's time zone changes", () => {
  it('formats a time in the new zone', () => {
    const { formatTime } = getFormattersAfterResume('Asia/Makassar');

    expect(formatTime(FRIDAY_EVENING)).toBe('04:00');
  });

  it('counts days from midnight in the new zone', () => {
    const { formatRelativeDay } = getFormattersAfterResume('Asia/Makassar');

    expect(formatRelativeDay(FRIDAY_EVENING, FRIDAY_NOON)).toBe('Tomorrow');
  });

  it('omits "your time" for an event in the new zone', () => {
    const formatters = getFormattersAfterResume('Asia/Makassar');

    expect(formatViewerTime(formatters, FRIDAY_EVENING, 'Asia/Makassar')).toBeNull();
  });

  it('updates within a minute while the app stays in the foreground', () => {
    const { result } = renderHook(useFormatters, { wrapper: PreferencesProvider });

    setDeviceTimeZone('Asia/Makassar');
    act(() => jest.advanceTimersByTime(MINUTE_MS));

    expect(result.current.deviceTimeZone).toBe('Asia/Makassar');
  });
});
