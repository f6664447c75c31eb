/**
 * A view for plain layout, at a fraction of the cost of React Native's. Use that one to measure, or for `aria-` props.
 * In a browser, a box holds or covers what is placed absolutely only with `position: 'relative'`.
 */
export { Box } from './host/host';
export type { BoxProps } from './host/HostProps';
