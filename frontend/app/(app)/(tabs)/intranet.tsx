import { IntranetScreen } from '../../../screens/intranet/IntranetScreen';

export default function IntranetRoute() {
    return <IntranetScreen />;
}
