import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useRef, useState } from "react"

interface LeaveGuard {
  /** The user tried to leave, and has yet to decide about the changes. */
  isAsking: boolean
  stay(): void
  leave(): void
}

/** Intercepts the close button, the back button and the back gesture while `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation()
  const [isAsking, setIsAsking] = useState(false)
  const isLeavingRef = useRef(false)

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action)
    else setIsAsking(true)
  })

  return {
    isAsking,
    stay: () => setIsAsking(false),
    leave: () => {
      if (isLeavingRef.current) return
      isLeavingRef.current = true
      setIsAsking(false)
      navigation.goBack()
    },
  }
}
