// The mail that carries a sign-in code, in the seven languages (model-translated).

const TEXTS = {
  en: {
    subject: 'Your Rookscout code',
    register: 'Enter this code in Rookscout to confirm your address and create your account.',
    sign_in: 'Enter this code in Rookscout to sign in.',
    set_password: 'This address has a Rookscout account. Enter this code to set its new password.',
    footer: 'The code works once, for 15 minutes. If you did not ask for it, ignore this message.',
  },
  de: {
    subject: 'Dein Rookscout-Code',
    register:
      'Gib diesen Code in Rookscout ein, um deine Adresse zu bestätigen und dein Konto zu erstellen.',
    sign_in: 'Gib diesen Code in Rookscout ein, um dich anzumelden.',
    set_password:
      'Zu dieser Adresse gibt es ein Rookscout-Konto. Gib diesen Code ein, um das neue Passwort festzulegen.',
    footer:
      'Der Code gilt einmal und 15 Minuten lang. Wenn du ihn nicht angefordert hast, ignoriere diese Nachricht.',
  },
  es: {
    subject: 'Tu código de Rookscout',
    register: 'Introduce este código en Rookscout para confirmar tu dirección y crear tu cuenta.',
    sign_in: 'Introduce este código en Rookscout para iniciar sesión.',
    set_password:
      'Esta dirección tiene una cuenta de Rookscout. Introduce este código para establecer su nueva contraseña.',
    footer: 'El código sirve una vez, durante 15 minutos. Si no lo pediste, ignora este mensaje.',
  },
  fr: {
    subject: 'Votre code Rookscout',
    register:
      'Saisissez ce code dans Rookscout pour confirmer votre adresse et créer votre compte.',
    sign_in: 'Saisissez ce code dans Rookscout pour vous connecter.',
    set_password:
      'Cette adresse a un compte Rookscout. Saisissez ce code pour définir son nouveau mot de passe.',
    footer:
      'Le code est valable une fois, pendant 15 minutes. Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  ru: {
    subject: 'Ваш код Rookscout',
    register: 'Введите этот код в Rookscout, чтобы подтвердить адрес и создать аккаунт.',
    sign_in: 'Введите этот код в Rookscout, чтобы войти.',
    set_password:
      'На этот адрес зарегистрирован аккаунт Rookscout. Введите код, чтобы задать новый пароль.',
    footer: 'Код одноразовый и действует 15 минут. Если вы его не запрашивали, удалите это письмо.',
  },
  zh: {
    subject: '你的 Rookscout 验证码',
    register: '请在 Rookscout 中输入此验证码，以确认邮箱并创建账户。',
    sign_in: '请在 Rookscout 中输入此验证码以登录。',
    set_password: '此邮箱已有 Rookscout 账户。请输入此验证码以设置新密码。',
    footer: '验证码仅可使用一次，15 分钟内有效。如非本人操作，请忽略此邮件。',
  },
  ar: {
    subject: 'رمزك في Rookscout',
    register: 'أدخل هذا الرمز في Rookscout لتأكيد عنوانك وإنشاء حسابك.',
    sign_in: 'أدخل هذا الرمز في Rookscout لتسجيل الدخول.',
    set_password: 'لهذا العنوان حساب في Rookscout. أدخل هذا الرمز لتعيين كلمة المرور الجديدة.',
    footer: 'الرمز صالح لمرة واحدة ولمدة 15 دقيقة. إذا لم تطلبه فتجاهل هذه الرسالة.',
  },
};

/** `effect` is what entering the code will do: 'register', 'sign_in' or 'set_password'. */
export function buildCodeMessage({ code, effect, locale }) {
  const { subject, footer, [effect]: instruction } = TEXTS[locale];
  return {
    subject,
    text: `${instruction}\n\n${code}\n\n${footer}\n`,
    html: `<div lang="${locale}" dir="auto" style="font-family: sans-serif; max-width: 480px">
  <p>${instruction}</p>
  <p style="font-size: 32px; font-weight: 700; letter-spacing: 4px">${code}</p>
  <p style="font-size: 13px">${footer}</p>
</div>`,
  };
}
