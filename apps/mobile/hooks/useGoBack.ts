import { useRouter, type Href } from "expo-router";

/** After a reload or a link there is nothing to go back to, so each screen names its parent. */
export function useGoBack(parent: Href) {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}

/** Goes somewhere with nothing left behind it, as after signing in or changing venue. */
export function useStartOver() {
  const router = useRouter();
  return (href: Href) => {
    if (router.canDismiss()) router.dismissAll();
    router.replace(href);
  };
}
