import { UnsentBanner } from '../../../screens/diary/unsent/UnsentBanner';
import { ShellTabs } from '../../../screens/shell/ShellTabs';

export default function TabsLayout() {
    return (
        <>
            <UnsentBanner />
            <ShellTabs />
        </>
    );
}
