import { getDocumentTitle, isEmptyDocument } from './inspect-document';

describe('getDocumentTitle', () => {
  it.each([
    ['<TITLE lang="en">\n  Living\n room </TITLE>', 'Living room'],
    ['<title>Tom &amp; Ann&#39;s &#x1F3E0; &amp;lt;</title>', 'Tom & Ann\'s 🏠 &lt;'],
    ['<title>&#99999999;</title>', '&#99999999;'],
    ['<title> </title>', null],
    ['<p>No title</p>', null],
  ])('reads %j', (html, expectedTitle) => {
    expect(getDocumentTitle(html)).toBe(expectedTitle);
  });
});

describe('isEmptyDocument', () => {
  it.each([
    ['', true],
    ['<html><body class="page">\n</body></html>', true],
    ['<html><head><script src="page.js"></script></head><body></body></html>', false],
    ['<html><body><img src="lamp.png"></body></html>', false],
  ])('for %j is %s', (html, expectedResult) => {
    expect(isEmptyDocument(html)).toBe(expectedResult);
  });
});
