export { clearFilters } from '@/state/historyFilters';
