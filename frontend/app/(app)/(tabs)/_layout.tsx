import { UnsentBanner } from '../../../components/UnsentBanner';
import { ShellTabs } from '../../../screens/shell/ShellTabs';

export default function TabsLayout() {
    return (
        <>
            <UnsentBanner />
            <ShellTabs />
        </>
    );
}
