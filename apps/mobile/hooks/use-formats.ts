import { selectFormats } from '@/src/store/selectors/formats';
import { useAppSelector } from './use-store';

export const useFormats = () => useAppSelector(selectFormats);
