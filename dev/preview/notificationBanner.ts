import {LIGHT_THEME, RADIUS, SHADOW} from '../../src/constants/theme';
import type {LocalNotification} from '../../src/domain/reminders/notificationPlan';

const createLine = (text: string, cssText: string): HTMLElement => {
  const line = document.createElement('div');
  line.textContent = text;
  line.style.cssText = cssText;
  return line;
};

/** Draws a notification above the app, as the phone's system would. */
export const showNotificationBanner = (
  {title, body}: LocalNotification,
  onPress: () => void,
): HTMLElement => {
  const {colors} = LIGHT_THEME;
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}`;
  banner.style.cssText = `
    position: fixed; z-index: 100000; top: calc(env(safe-area-inset-top) + 8px); left: 0; right: 0;
    width: min(100% - 16px, 420px); margin: auto; padding: 12px 16px;
    border: 1px solid ${colors.textMuted}; border-radius: ${RADIUS.card}px;
    color: ${colors.background}; background: ${colors.text}; box-shadow: ${SHADOW.floating};
    line-height: 1.4; text-align: left; cursor: pointer;`;
  banner.append(
    createLine('Hallday · now', 'font-size: 12px; opacity: 0.75'),
    createLine(title, 'font-size: 16px; font-weight: 700'),
    createLine(body, 'font-size: 14px'),
  );
  banner.onclick = onPress;
  document.body.append(banner);
  return banner;
};
