// The tabs' layout draws the map, so that it can stay beside the other tabs.
export default function MapTab() {
  return null;
}
