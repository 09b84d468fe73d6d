module.exports = (app) => ({
  type: 'device-activity-monitor',
  name: 'ActivityMonitor',
  bundleIdentifier: '.monitor',
  deploymentTarget: '16.4',
  frameworks: ['FamilyControls', 'ManagedSettings'],
  entitlements: app.ios.entitlements,
});
