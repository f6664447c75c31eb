/**
 * A view for plain layout, at a fraction of the cost of React Native's. Use that one to measure, for `aria-` props,
 * and around or above anything that is placed absolutely, which a browser stacks differently here.
 */
export { Box } from './host/host';
export type { BoxProps } from './host/HostProps';
