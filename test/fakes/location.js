/** Tests assign `isPermissionGranted` and `position` (null is a timeout). */
export default function createLocation() {
  const location = {
    isPermissionGranted: true,
    position: {lat: 31.778, lng: 35.2354},
    permissionRequestCount: 0,
    async requestPermission() {
      location.permissionRequestCount += 1;
      return location.isPermissionGranted;
    },
    async getPosition() {
      return location.isPermissionGranted ? location.position : null;
    },
  };
  return location;
}
