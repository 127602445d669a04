export const writePost = (author, fields = {}) =>
    author.must.post('/posts', { title: 'Fire drill', body_html: '<p>On Friday at ten.</p>', ...fields });

/** Comments on a diary entry or a post. */
export const writeComment = (author, item, text = 'Thank you') =>
    author.must.post(`/${'title' in item ? 'posts' : 'diary'}/${item.id}/comments`, { text });

export const report = (reporter, type, item, reason = 'Not suitable') =>
    reporter.must.post('/reports', { target_type: type, target_id: item.id, reason });

/** A script, event handlers, a `javascript:` link and loads from `/tracker` on the given server. */
export const hostileHtml = (origin) => `
    <p onclick="document.title = 'ran'">Plain words</p>
    <script>document.title = 'ran'; top.postMessage('ran', '*')</script>
    <a href="javascript:top.postMessage('ran', '*')">Tempting link</a>
    <img src="${origin}/tracker/pixel.png" onerror="top.postMessage('ran', '*')">
    <link rel="stylesheet" href="${origin}/tracker/style.css">
    <p style="background: url(${origin}/tracker/back.png)">Last words</p>`;
