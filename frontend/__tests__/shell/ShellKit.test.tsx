import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import House from 'lucide-react-native/icons/house';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import DayCalendar from '../../components/kit/DayCalendar';
import { ReasonDialog } from '../../components/kit/Question';
import { ShellTabBar } from '../../screens/shell/ShellTabBar';
import { ApiError } from '../../services/api/ApiError';

const show = (element) =>
    render(<SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>{element}</SafeAreaInsetsContext>);
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('a form keeps its text through every kind of failure, and closes only on success', async () => {
    const onConfirm = jest
        .fn()
        .mockRejectedValueOnce(
            new ApiError('refused', { status: 400, code: 'bad_input', fields: { reason: 'Say more.' } }),
        )
        .mockRejectedValueOnce(new ApiError('refused', { status: 403, code: 'not_allowed' }))
        .mockRejectedValueOnce(new ApiError('timeout'));
    const onClose = jest.fn();
    show(<ReasonDialog title="Withdraw" label="Reason" confirmLabel="Go" onConfirm={onConfirm} onClose={onClose} />);

    fireEvent.changeText(screen.getByLabelText('Reason'), '😀'.repeat(501));
    press('Go');
    await screen.findByText('Use at most 500 characters.');
    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(onConfirm).not.toHaveBeenCalled();

    fireEvent.changeText(screen.getByLabelText('Reason'), ' Wrong day ');
    press('Go');
    expect(await screen.findByHintText('Say more.')).toHaveDisplayValue(' Wrong day ');
    for (const words of [/not allowed/, /took too long/]) {
        press('Go');
        await screen.findByText(words);
    }
    expect(onClose).not.toHaveBeenCalled();

    press('Go');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onConfirm).toHaveBeenLastCalledWith('Wrong day');
});

test('the calendar turns its months and offers only days in range', () => {
    const onChange = jest.fn();
    show(<DayCalendar value="2027-03-02" min="2027-02-27" max="2027-03-05" onChange={onChange} />);
    press(/ 6 March 2027/);
    press('Previous month');
    press(/26 February 2027/);
    press(/28 February 2027/);
    expect(onChange.mock.calls).toEqual([['2027-02-28']]);
});

test('tabs that do not fit are reached through More', () => {
    Dimensions.set({ window: { width: 160, height: 568, scale: 2, fontScale: 1 } });
    const tabs = ['diary', 'admin', 'profile'].map((name) => ({ name, icon: House, allow: () => true }));
    const onChoose = jest.fn();
    show(<ShellTabBar tabs={tabs} current="admin" rail={false} onChoose={onChoose} />);
    expect(screen.getAllByRole('tab')).toHaveLength(2);
    expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
    press('More', 'tab');
    press('Profile');
    expect(onChoose).toHaveBeenCalledWith('profile');
});
