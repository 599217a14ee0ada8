/** 2711 → "2,711" */
export function formatNumber(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}
