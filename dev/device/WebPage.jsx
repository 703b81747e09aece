export default function WebPage({ url, title = 'Web page', onLoad }) {
  return (
    <iframe
      src={url}
      title={title}
      sandbox="allow-scripts allow-same-origin allow-forms allow-popups"
      style={frameStyle}
      onLoad={onLoad}
    />
  );
}

const frameStyle = { flex: 1, width: '100%', border: 0 };
