export default function Empty({ icon: Icon, title, children }) {
  return (
    <div className="empty">
      <span className="tile">
        <Icon />
      </span>
      <h2>{title}</h2>
      <p className="muted">{children}</p>
    </div>
  );
}
