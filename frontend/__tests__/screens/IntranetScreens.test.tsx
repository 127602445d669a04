import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { useAppearanceStore } from '../../store/appearanceStore';
import { openApp } from '../support/app';
import { createHome } from '../support/server';

const writePost = (author) =>
    author.must.post('/posts', { title: 'Tea & <cake>', body_html: '<p>At <b>three</b></p>' });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => useAppearanceStore.setState({ textSize: 'standard' }));

test('acceptance check 9: a relative’s deep link to the intranet leads Home', async () => {
    const home = await createHome();
    await writePost(home.employee);
    const app = await openApp(home.relative, '/intranet');
    await screen.findByText('No entries yet');
    expect(app.getPathname()).toBe('/diary');
    expect(screen.queryByText(/Intranet|cake/)).toBeNull();
});

test('a post opens in a web view without scripts, follows the text size, and opens links outside', async () => {
    const home = await createHome();
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openApp(home.employee, '/intranet');
    await screen.findByText('No posts yet');
    await writePost(home.colleague);
    fireEvent.press(await screen.findByText('Tea & <cake>'));

    const { props } = await screen.findByTestId('web-view');
    expect(props.javaScriptEnabled).toBe(false);
    expect(props.source.html).toMatch(/default-src 'none'.*<h1>Tea &amp; &lt;cake><\/h1>.*<b>three<\/b>/s);
    expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(props.onShouldStartLoadWithRequest({ url: 'https://example.org' })).toBe(false);
    for (const targetUrl of ['javascript:go()', 'intent://x', 'https://example.org']) {
        props.onOpenWindow({ nativeEvent: { targetUrl } });
    }
    expect(openURL.mock.calls).toEqual([['https://example.org']]);

    const bodySize = () => Number(/font: 400 ([\d.]+)px/.exec(screen.getByTestId('web-view').props.source.html)[1]);
    const standard = bodySize();
    useAppearanceStore.setState({ textSize: 'largest' });
    await waitFor(() => expect(bodySize()).toBe(standard * 2));

    await press('Report this post');
    fireEvent.changeText(await screen.findByLabelText('What is wrong?'), 'Wrong day');
    await press('Send report');
    await screen.findByText('Report sent');
    expect((await home.admin.must.get('/reports')).items).toMatchObject([{ target_type: 'post', reason: 'Wrong day' }]);
});

test('an admin publishes a pinned post, and deletes it from the queue once it is reported twice', async () => {
    const home = await createHome();
    await openApp(home.admin, '/post/new');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Rota');
    const value = '<html>\n<p>Now <i>weekly</i></p>\n</html>';
    fireEvent(await screen.findByLabelText('Text'), 'changeHtml', { nativeEvent: { value } });
    fireEvent.press(screen.getByRole('switch', { name: /Pin to the top/ }));
    await press('Publish');
    await screen.findByText('Pinned');
    const [post] = (await home.employee.must.get('/posts')).items;
    expect(post).toMatchObject({ title: 'Rota', body_html: '<p>Now <i>weekly</i></p>', pinned: true });

    for (const member of [home.employee, home.colleague]) {
        await member.must.post('/reports', { target_type: 'post', target_id: post.id, reason: 'Out of date' });
    }
    router.navigate('/admin/moderation');
    await waitFor(() => expect(screen.getAllByText('Out of date')).toHaveLength(2));
    await press('Delete');
    await screen.findByText('Delete this item?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await screen.findByText('Nothing to review');
    expect((await home.admin.must.get('/posts')).items).toEqual([]);
});
