/**
 * Replaces the Notification API, whose prompts and banners are outside the page.
 * Shown notifications are collected in `window.shownNotifications`.
 */
function installNotifications(page, permission) {
  return page.addInitScript((initialPermission) => {
    window.shownNotifications = [];
    window.Notification = class {
      static permission = initialPermission;
      static requestPermission = async () => window.Notification.permission;

      constructor(title, options) {
        window.shownNotifications.push(Object.assign(this, {title}, options));
      }
    };
  }, permission);
}

module.exports = {installNotifications};
