import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import AppText from '../../includes/components/AppText';
import {createI18n} from '../../includes/locales';

function renderParagraph(children, language) {
  render(
    <I18nextProvider i18n={createI18n('ar')}>
      <AppText role="heading" language={language}>
        {children}
      </AppText>
    </I18nextProvider>,
  );
  return screen.getByRole('heading');
}

describe('AppText in the Arabic interface', () => {
  it('isolates a phone number', () => {
    expect(renderParagraph('اتصل 030 5555 1234')).toHaveTextContent(
      'اتصل \u2066030 5555 1234\u2069',
    );
  });

  it('starts with a right-to-left mark before a Latin word', () => {
    expect(renderParagraph('DHL هنا')).toHaveTextContent(
      '\u200F\u2066DHL\u2069 هنا',
    );
  });

  it('isolates a run that spans a nested element once', () => {
    const paragraph = renderParagraph(
      <>
        {'اتصل 030 '}
        <AppText>5555 12</AppText>
        {34}
        {false}
      </>,
    );

    expect(paragraph).toHaveTextContent('اتصل \u2066030 5555 1234\u2069');
  });

  it('keeps the controls out of the label of a nested link', () => {
    renderParagraph([
      'هذه ',
      <AppText key="term" role="link">
        Mahnung
      </AppText>,
      ' لك',
    ]);

    expect(screen.getByRole('link')).toHaveTextContent(/^Mahnung$/);
  });

  it('aligns a German text to its own start', () => {
    expect(renderParagraph('Guten Tag', 'de')).toHaveStyle({
      direction: 'ltr',
      writingDirection: 'ltr',
      textAlign: 'left',
    });
  });
});
