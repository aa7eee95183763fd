import { createDeferredScreen } from '@/components/shell/deferredScreen';

export default createDeferredScreen('EquityScreen');
