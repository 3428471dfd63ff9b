export interface InlineLinkProps {
  text: string;
  url: string;
  onError: (error: unknown) => void;
}
