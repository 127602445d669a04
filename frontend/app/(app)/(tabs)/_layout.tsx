import { ShellTabs } from '../../../screens/shell/ShellTabs';

export default function TabsLayout() {
    return (
        <>
            <ShellTabs />
        </>
    );
}
