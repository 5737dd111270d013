export const backup = {
  vbo: {
    title: 'Share as VBO',
    detail: 'For Circuit Tools or a coach',
    preparing: 'Preparing the file…',
    failed: 'Couldn’t share this session',
  },
};
