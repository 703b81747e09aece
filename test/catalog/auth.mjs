export default [
  { name: 'Welcome', route: 'Welcome', as: null, link: '/', shows: 'Continue with email' },
  { name: 'Email', route: 'SignInEmail', as: null, link: '/sign-in', shows: "What's your email?" },
  {
    name: 'Code',
    route: 'SignInCode',
    as: null,
    link: '/sign-in/ada%40lapel.example',
    shows: 'Check your inbox',
  },
];
