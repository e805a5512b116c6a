// Notifications are local. expo-notifications would also ask Apple for the push capability.
const { withEntitlementsPlist } = require('expo/config-plugins');

// Plugins run from the last to the first, so this one is listed before expo-notifications.
module.exports = config =>
  withEntitlementsPlist(config, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
