import { launch } from '@/app/launch';
import { realServices } from '@/src/services/real';

launch(realServices());
